import type { ReactNode } from 'react';

export function PostingTask(): ReactNode {
  return null;
}
