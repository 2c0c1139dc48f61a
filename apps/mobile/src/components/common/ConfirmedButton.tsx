import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import type { IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  title: string;
  message: string;
  /** The sheet stays open until this succeeds, and shows why if it fails. */
  action: () => Promise<unknown>;
  confirmDisabled?: boolean;
  onClose?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button for a change on the server that cannot be undone. It asks first. */
export function ConfirmedButton({ label, action, onClose, style, ...sheet }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  const run = useMutation({ mutationFn: action, onSuccess: () => setIsAsking(false) });

  function close() {
    setIsAsking(false);
    run.reset();
    onClose?.();
  }

  return (
    <>
      <Button
        compact
        needsServer
        variant="quietDanger"
        icon={sheet.icon}
        label={label}
        onPress={() => setIsAsking(true)}
        style={style}
      />
      <ConfirmSheet
        {...sheet}
        danger
        visible={isAsking}
        confirmLabel={label}
        busy={run.isPending}
        error={run.error}
        onConfirm={() => run.mutate()}
        onClose={close}
      />
    </>
  );
}
