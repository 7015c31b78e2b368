import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps extends Pick<TextProps, 'color' | 'textAlign'> {
  message: string | undefined;
}

/** A validation error or warning. Renders nothing without a message. */
export function FieldMessage({ message, color = 'expense', textAlign }: FieldMessageProps): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="detail" color={color} textAlign={textAlign}>
      {message}
    </Text>
  );
}
