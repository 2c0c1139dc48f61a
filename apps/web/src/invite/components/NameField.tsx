import { Button } from '../../shared/Button';
import type { Composer } from '../state/Composer';
import { useStore } from '../state/useStore';
import { Field } from './Field';
import { ICON_PERSON } from './icons';

/** Long enough for the tap that left the field to land before the page moves under it. */
const AFTER_TAP_MS = 300;

export function NameField({ composer, filesWaiting }: { composer?: Composer; filesWaiting: number }) {
  const state = useStore(composer);
  return (
    <>
      <Field field="name" label="Your name" icon={ICON_PERSON} problem={state?.problem}>
        {(attributes) => (
          <input
            {...attributes}
            type="text"
            autocomplete="given-name"
            autocapitalize="words"
            enterkeyhint="done"
            value={state?.name}
            onInput={(event) => composer?.setName(event.currentTarget.value)}
            onKeyDown={(event) => event.key === 'Enter' && !event.isComposing && composer?.confirmName()}
            onBlur={() => setTimeout(() => composer?.confirmNameIfValid(), AFTER_TAP_MS)}
          />
        )}
      </Field>
      {filesWaiting > 0 && (
        <Button wide onClick={() => composer?.confirmName()}>
          Continue with {filesWaiting === 1 ? 'the one you chose' : `the ${filesWaiting} you chose`}
        </Button>
      )}
    </>
  );
}
