import { palette, productMark } from '@race-story/core';

export function ProductMark({ size = 32 }: { size?: number }) {
  const { size: side, cornerRadius, path, strokeWidth, dot } = productMark;
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      width={size}
      height={size}
      viewBox={`0 0 ${side} ${side}`}
      aria-hidden="true"
    >
      <rect width={side} height={side} rx={cornerRadius} fill={palette.navy} />
      <path d={path} fill="none" stroke={palette.lime} stroke-width={strokeWidth} stroke-linecap="round" />
      <circle cx={dot.x} cy={dot.y} r={dot.r} fill={palette.white} />
    </svg>
  );
}
