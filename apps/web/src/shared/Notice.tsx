import type { ComponentChildren } from 'preact';
import { Icon } from './Icon';

/** A whole-page message for a link that leads nowhere. The children say what to do next. */
export function Notice({ icon, title, children }: { icon: string; title: string; children: ComponentChildren }) {
  return (
    <div class="notice">
      <span class="notice-icon">
        <Icon path={icon} size={36} />
      </span>
      <h1>{title}</h1>
      {children}
    </div>
  );
}
