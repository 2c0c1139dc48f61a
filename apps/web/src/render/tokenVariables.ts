import { fontSize, palette, radius, space } from '@race-story/core';

const ROOT_FONT_PX = 16;

function declare<Value>(prefix: string, tokens: Record<string, Value>, write: (value: Value) => string): string[] {
  return Object.entries(tokens).map(([name, value]) => {
    const kebabName = name.replace(/[A-Z]|\d+/g, (part) => `-${part.toLowerCase()}`);
    return `--${prefix}${kebabName}:${write(value)}`;
  });
}

/**
 * Core's tokens as CSS variables: `--navy-deep`, `--grey-500`, `--space-lg`, `--text-sm`, `--radius-card`.
 * Type is in rem, so it follows the reader's text size.
 */
export function tokenVariables(): string {
  const declarations = [
    ...declare('', palette, (colour) => colour),
    ...declare('space-', space, (px) => `${px}px`),
    ...declare('text-', fontSize, (px) => `${px / ROOT_FONT_PX}rem`),
    ...declare('radius-', radius, (px) => `${px}px`),
  ];
  return `:root{${declarations.join(';')}}`;
}
