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
import { Keyboard, View } from 'react-native';

import { DoubleTapGuard } from './DoubleTapGuard';
import { TopLayerContext } from './TopLayerContext';
import { useRequiredContext } from '../services/useRequiredContext';

interface OpenSheet {
  id: number;
  content: ReactElement;
}

interface SheetStack {
  sheets: OpenSheet[];
  changeCount: number;
}

type SetSheetStack = Dispatch<SetStateAction<SheetStack>>;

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
  setStack: SetSheetStack,
  depth: number,
  sheetId: number | null,
): SheetControls {
  function updateSheetStack(retainedCount: number, content?: ReactElement): void {
    const addedSheets = content ? [{ id: nextSheetId++, content }] : [];
    Keyboard.dismiss();
    setStack((stack) => {
      // A save can finish after its sheet was closed, and must not close a later sheet.
      const isCallerOpen = sheetId === null || stack.sheets[depth - 1]?.id === sheetId;
      if (!isCallerOpen) return stack;
      return {
        sheets: [...stack.sheets.slice(0, retainedCount), ...addedSheets],
        changeCount: stack.changeCount + 1,
      };
    });
  }
  const parentDepth = Math.max(0, depth - 1);
  return {
    openSheet: (content) => updateSheetStack(depth, content),
    replaceSheet: (content) => updateSheetStack(parentDepth, content),
    closeSheet: () => updateSheetStack(parentDepth),
  };
}

interface LayerProps {
  setStack: SetSheetStack;
  depth: number;
  sheetId: number | null;
  isActive: boolean;
  hasSheetAbove: boolean;
  children: ReactNode;
}

function Layer({
  setStack,
  depth,
  sheetId,
  isActive,
  hasSheetAbove,
  children,
}: LayerProps): ReactElement {
  const controls = useMemo(
    () => createControls(setStack, depth, sheetId),
    [setStack, depth, sheetId],
  );
  return (
    <SheetContext value={controls}>
      <TopLayerContext value={isActive && !hasSheetAbove}>
        {/* collapsable={false} retains the native view and its state when aria-hidden changes. */}
        <View collapsable={false} aria-hidden={hasSheetAbove} className="absolute inset-0">
          {children}
        </View>
      </TopLayerContext>
    </SheetContext>
  );
}

interface SheetHostProps {
  /** The host's screen is focused. While it is false, no sheet is open. */
  isActive: boolean;
  onOpenChange?(hasOpenSheet: boolean): void;
  children: ReactNode;
}

/**
 * Draws a stack of sheets above `children`. They are plain views, because iOS freezes when one
 * native modal is presented while another is being dismissed.
 */
export function SheetHost({ isActive, onOpenChange, children }: SheetHostProps): ReactElement {
  const [{ sheets, changeCount }, setStack] = useState<SheetStack>({ sheets: [], changeCount: 0 });
  const hasOpenSheet = sheets.length > 0;
  if (hasOpenSheet && !isActive) setStack({ sheets: [], changeCount });

  useEffect(() => {
    onOpenChange?.(hasOpenSheet);
  }, [onOpenChange, hasOpenSheet]);

  return (
    <View className="flex-1 overflow-hidden">
      <Layer
        setStack={setStack}
        depth={0}
        sheetId={null}
        isActive={isActive}
        hasSheetAbove={hasOpenSheet}
      >
        {children}
      </Layer>
      {sheets.map(({ id, content }, index) => (
        <Layer
          key={id}
          setStack={setStack}
          depth={index + 1}
          sheetId={id}
          isActive={isActive}
          hasSheetAbove={index < sheets.length - 1}
        >
          {content}
        </Layer>
      ))}
      {changeCount > 0 && <DoubleTapGuard key={changeCount} />}
    </View>
  );
}

export function useSheets(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetContext');
}
