import { createContext, type Dispatch } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { reduceEditorState, type EditorAction, type EditorState } from './editorState';
import { useRequiredContext } from '../../../services/useRequiredContext';

/** The state of one open editor. It is a store, so that a digit re-renders no other cell. */
export const EditorContext = createContext<StoreApi<EditorState> | null>(null);

export function useEditorState<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useRequiredContext(EditorContext, 'EditorContext'), selector);
}

export function useEditorDispatch(): Dispatch<EditorAction> {
  const store = useRequiredContext(EditorContext, 'EditorContext');
  return (action) => store.setState((state) => reduceEditorState(state, action));
}
