import type { ButtonHTMLAttributes } from 'preact';
import { Icon } from './Icon';

type ButtonAttributes = Omit<ButtonHTMLAttributes<HTMLButtonElement>, 'class' | 'className' | 'icon'>;

interface ButtonProps extends ButtonAttributes {
  variant?: 'primary' | 'lime' | 'outline' | 'danger';
  icon?: string;
  /** Fills the width of its container. */
  wide?: boolean;
}

/** A link or a label takes the same look from the classes `button` and `button-<variant>`. */
export function Button({ variant = 'primary', icon, wide, children, ...attributes }: ButtonProps) {
  return (
    <button type="button" class={`button button-${variant}${wide ? ' button-wide' : ''}`} {...attributes}>
      {icon && <Icon path={icon} />}
      {children}
    </button>
  );
}

/** A round button that shows only an icon. It takes its colour from the text around it. */
export function IconButton({ icon, label, ...attributes }: ButtonAttributes & { icon: string; label: string }) {
  return (
    <button type="button" class="icon-button" aria-label={label} {...attributes}>
      <Icon path={icon} size={24} />
    </button>
  );
}
