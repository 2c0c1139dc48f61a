import { profileTicks, type ProfileShape } from '@race-story/core';

/** The filled skyline over its kilometre lines, stretched to its box. */
export function ProfileDrawing({ shape, label }: { shape: ProfileShape; label?: string }) {
  const { width, height } = shape.scale;
  return (
    <svg
      class="profile-drawing"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    >
      <path class="profile-area" d={shape.area} />
      {profileTicks(shape.scale).map(({ km, x }) => (
        <path key={km} class="profile-tick" d={`M${x.toFixed(1)} 0V${height}`} />
      ))}
      <path class="profile-line" d={shape.line} />
    </svg>
  );
}

/** The distances under a `ProfileDrawing`. It is placed in percentages, so it fits any width and never stretches. */
export function ProfileAxis({ shape }: { shape: ProfileShape }) {
  return (
    <svg class="profile-axis" aria-hidden="true">
      {profileTicks(shape.scale).map(({ km, x }) => (
        <text key={km} x={`${((x / shape.scale.width) * 100).toFixed(1)}%`} y="14">
          {km} km
        </text>
      ))}
    </svg>
  );
}
