import type { ComponentChildren } from 'preact';
import { useLayoutEffect } from 'preact/hooks';
import { Icon } from '../../shared/Icon';
import type { FieldProblem } from '../state/Composer';

/** `main.tsx` reads these elements for whatever the guest did before the script arrived. */
export const FIELD_IDS = { name: 'guest-name', cheer: 'guest-cheer', files: 'guest-files' };

interface FieldProps {
  field: FieldProblem['field'];
  label: string;
  icon: string;
  /** The form's problem, whichever field it is about. */
  problem: FieldProblem | null | undefined;
  /** Sits under the field's far corner. */
  aside?: ComponentChildren;
  /** Draws the input with the attributes that tie it to its label and message. */
  children: (attributes: {
    id: string;
    dir: 'auto';
    placeholder: string;
    'aria-invalid': boolean;
    'aria-describedby': string;
  }) => ComponentChildren;
}

/** An outlined field whose label floats up once it has text, with its problem in red beneath. */
export function Field({ field, label, icon, problem, aside, children }: FieldProps) {
  const id = FIELD_IDS[field];
  const noteId = `${id}-note`;
  const own = problem?.field === field ? problem : null;
  useLayoutEffect(() => {
    if (own) document.getElementById(id)?.focus();
  }, [own, id]);

  return (
    <div class="field">
      {/* The blank placeholder lets CSS alone tell an empty field, so the label floats before the script loads. */}
      {children({ id, dir: 'auto', placeholder: ' ', 'aria-invalid': own !== null, 'aria-describedby': noteId })}
      <label for={id}>{label}</label>
      <Icon path={icon} />
      <div id={noteId} class="field-note">
        <p role="alert">{own?.message}</p>
        {aside}
      </div>
    </div>
  );
}
