import { CHEER_MAX, countCharacters } from '@race-story/core';
import { Button } from '../../shared/Button';
import type { Composer } from '../state/Composer';
import { useStore } from '../state/useStore';
import { CHEER_IDEAS } from '../words';
import { Field } from './Field';
import { ICON_CHEER } from './icons';

function Counter({ cheer }: { cheer: string }) {
  const count = countCharacters(cheer.trim());
  return (
    <span class={count > CHEER_MAX ? 'counter counter-over' : 'counter'}>
      {count} of {CHEER_MAX}
    </span>
  );
}

/** The buttons are off until the script arrives, so an early tap is never silently dropped. */
export function CheerForm({ composer }: { composer?: Composer }) {
  const state = useStore(composer);
  const counter = <Counter cheer={state?.cheer ?? ''} />;
  return (
    <div class="cheer-form">
      <Field field="cheer" label="Write a cheer" icon={ICON_CHEER} problem={state?.problem} aside={counter}>
        {(attributes) => (
          <textarea
            {...attributes}
            rows={2}
            value={state?.cheer}
            onInput={(event) => composer?.setCheer(event.currentTarget.value)}
          />
        )}
      </Field>
      <div class="ideas" role="group" aria-label="Ideas">
        {CHEER_IDEAS.map((idea) => (
          <button key={idea} type="button" disabled={!composer} onClick={() => composer?.addIdea(idea)}>
            {idea}
          </button>
        ))}
      </div>
      {/* The second half of a double tap would only complain that the cheer, just sent, is missing. */}
      <Button
        wide
        disabled={!composer}
        onClick={(event) => (event.detail < 2 || state?.cheer) && composer?.sendCheer()}
      >
        Send
      </Button>
    </div>
  );
}
