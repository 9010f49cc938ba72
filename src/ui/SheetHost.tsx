import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { DoubleTapGuard } from './DoubleTapGuard';
import { useRequiredContext } from '../services/useRequiredContext';

interface OpenSheet {
  id: number;
  content: ReactElement;
}

export interface SheetControls {
  /** Opens a sheet above the caller. */
  openSheet(content: ReactElement): void;
  /** Opens a sheet in place of the caller's sheet. */
  replaceSheet(content: ReactElement): void;
  /** Closes the caller's sheet and any above it. */
  closeSheet(): void;
}

const SheetContext = createContext<SheetControls | null>(null);

let nextSheetId = 1;

/** `depth` is 0 for the screen and 1 for the first sheet. `sheetId` is null for the screen. */
function createControls(
  setSheets: Dispatch<SetStateAction<OpenSheet[]>>,
  depth: number,
  sheetId: number | null,
): SheetControls {
  function keepSheets(keptCount: number, content?: ReactElement): void {
    const addedSheets = content ? [{ id: nextSheetId++, content }] : [];
    Keyboard.dismiss();
    setSheets((sheets) => {
      // A save can finish after its sheet was closed, and must not close a later sheet.
      const isCallerOpen = sheetId === null || sheets[depth - 1]?.id === sheetId;
      return isCallerOpen ? [...sheets.slice(0, keptCount), ...addedSheets] : sheets;
    });
  }
  const parentDepth = Math.max(0, depth - 1);
  return {
    openSheet: (content) => keepSheets(depth, content),
    replaceSheet: (content) => keepSheets(parentDepth, content),
    closeSheet: () => keepSheets(parentDepth),
  };
}

interface LayerProps {
  setSheets: Dispatch<SetStateAction<OpenSheet[]>>;
  depth: number;
  sheetId: number | null;
  isCovered: boolean;
  children: ReactNode;
}

function Layer({ setSheets, depth, sheetId, isCovered, children }: LayerProps): ReactElement {
  const controls = useMemo(
    () => createControls(setSheets, depth, sheetId),
    [setSheets, depth, sheetId],
  );
  const isTopSheet = sheetId !== null && !isCovered;

  useEffect(() => {
    if (!isTopSheet || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      controls.closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isTopSheet, controls]);

  return (
    <SheetContext value={controls}>
      {/* collapsable={false} keeps the native view, and so its children's state, as isCovered changes. */}
      <View collapsable={false} aria-hidden={isCovered} className="absolute inset-0">
        {children}
      </View>
    </SheetContext>
  );
}

interface SheetHostProps {
  routePath: string;
  /** Reports whether any sheet is open. */
  onCoverChange?(isCovered: boolean): void;
  children: ReactNode;
}

/**
 * Draws a stack of sheets above `children`, and closes them when `routePath` changes. They are plain
 * views, because iOS freezes when one native modal is presented while another is being dismissed.
 */
export function SheetHost({ routePath, onCoverChange, children }: SheetHostProps): ReactElement {
  const [sheets, setSheets] = useState<OpenSheet[]>([]);
  const [sheetsRoutePath, setSheetsRoutePath] = useState(routePath);
  if (sheetsRoutePath !== routePath) {
    setSheetsRoutePath(routePath);
    setSheets([]);
  }

  const isCovered = sheets.length > 0;
  useEffect(() => onCoverChange?.(isCovered), [onCoverChange, isCovered]);

  return (
    <View className="flex-1 overflow-hidden">
      <Layer setSheets={setSheets} depth={0} sheetId={null} isCovered={isCovered}>
        {children}
      </Layer>
      {sheets.map(({ id, content }, index) => (
        <Layer
          key={id}
          setSheets={setSheets}
          depth={index + 1}
          sheetId={id}
          isCovered={index < sheets.length - 1}
        >
          {content}
        </Layer>
      ))}
      <DoubleTapGuard key={`${routePath} ${sheets.at(-1)?.id}`} />
    </View>
  );
}

export function useSheets(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetContext');
}
