import { useState } from 'react';

/** Holds whether a sheet or section is open. */
export function useDisclosure(): { isOpen: boolean; open: () => void; close: () => void } {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
