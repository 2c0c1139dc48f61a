import { formatMetres, formatPace, paceSecPerKm } from '@race-story/core';
import type { Split } from '@race-story/core/api';
import { Icon } from '../../shared/Icon';
import { ICON_DOWN } from '../../shared/icons';
import { paceLabel } from '../wording';
import { Section } from './Section';

const WHOLE_SPLIT_M = 1000;
/** A table this short is shown open. */
const SHORT_TABLE = 6;
/** The slowest split's bar, as a share of the fastest's. Bars from zero would all look alike. */
const SHORTEST_BAR = 0.3;
const BAR_WIDTH = 0.72;

const paceOf = (split: Split) => paceSecPerKm(split.seconds, split.lengthM);
const isWhole = (split: Split) => split.lengthM === WHOLE_SPLIT_M;
const kilometreOf = (split: Split) => (split.endDistM / 1000).toFixed(isWhole(split) ? 0 : 1);
const percent = (share: number) => `${(share * 100).toFixed(2)}%`;

function climbLabel(climbM: number): string {
  return ['−', '', '+'][Math.sign(climbM) + 1] + formatMetres(Math.abs(climbM));
}

/** One bar a split, taller for faster. The table says the same in words. */
function PaceBars({ splits, fastest }: { splits: Split[]; fastest: Split | undefined }) {
  const speeds = splits.map((split) => split.lengthM / Math.max(split.seconds, 1));
  const [slow, quick] = [Math.min(...speeds), Math.max(...speeds)];
  return (
    <svg class="pace-bars" aria-hidden="true">
      {speeds.map((speed, index) => {
        const height = 1 - ((1 - SHORTEST_BAR) * (quick - speed)) / (quick - slow || 1);
        return (
          <rect
            key={index}
            class={splits[index] === fastest ? 'fastest' : undefined}
            x={percent((index + (1 - BAR_WIDTH) / 2) / splits.length)}
            y={percent(1 - height)}
            width={percent(BAR_WIDTH / splits.length)}
            height="110%"
            rx={3}
          />
        );
      })}
    </svg>
  );
}

export function Splits({ splits }: { splits: Split[] }) {
  const [fastest] = splits.filter(isWhole).sort((a, b) => a.seconds - b.seconds);
  const hasHeights = splits.some((split) => split.climbM !== null);
  return (
    <Section
      id="splits"
      title="Splits"
      note={fastest && `Fastest: km ${kilometreOf(fastest)} at ${paceLabel(paceOf(fastest))}`}
    >
      <div class="card">
        {splits.length > 1 && (
          <div class="pace-chart">
            <p class="caps">Taller is faster</p>
            <PaceBars splits={splits} fastest={fastest} />
          </div>
        )}
        <details class="splits" open={splits.length <= SHORT_TABLE}>
          <summary>
            Every kilometre
            <Icon path={ICON_DOWN} />
          </summary>
          <table>
            <thead class="caps">
              <tr>
                <th scope="col">Km</th>
                <th scope="col">Pace /km</th>
                {hasHeights && <th scope="col">Climb</th>}
              </tr>
            </thead>
            <tbody>
              {splits.map((split) => (
                <tr key={split.endDistM} class={split === fastest ? 'fastest' : undefined}>
                  <th scope="row">{kilometreOf(split)}</th>
                  <td>{formatPace(paceOf(split))}</td>
                  {split.climbM !== null && <td>{climbLabel(split.climbM)}</td>}
                </tr>
              ))}
            </tbody>
          </table>
        </details>
      </div>
    </Section>
  );
}
