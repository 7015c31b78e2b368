import { createContext, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { useFormExit, type ExitForm } from '../useFormExit';

const FormExitContext = createContext<ExitForm | null>(null);

/** Guards the enclosing form with useFormExit, without re-rendering children when the form becomes dirty. */
export function FormExitProvider({ children }: { children: ReactNode }): ReactNode {
  const exitForm = useFormExit(useFormState().isDirty);
  return <FormExitContext value={exitForm}>{children}</FormExitContext>;
}

export function useProvidedFormExit(): ExitForm {
  return useRequiredContext(FormExitContext, 'FormExitContext');
}
