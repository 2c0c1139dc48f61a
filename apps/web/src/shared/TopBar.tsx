import { PRODUCT_NAME } from '@race-story/core';
import type { ComponentChildren } from 'preact';
import { ProductMark } from './ProductMark';

/** The white bar with the app's mark. Children sit at its far end. */
export function TopBar({ children }: { children?: ComponentChildren }) {
  return (
    <header class="top-bar">
      <span class="top-bar-brand">
        <ProductMark />
        {PRODUCT_NAME}
      </span>
      {children}
    </header>
  );
}
