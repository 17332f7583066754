import { createContext, useContext } from 'react';

export const InSheetContext = createContext(false);

export function useIsInSheet(): boolean {
  return useContext(InSheetContext);
}
