import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, and hides `children` from TalkBack while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Wraps one sheet and its backdrop. `accessibilityViewIsModal` confines VoiceOver only. */
export function SheetContainer({ children }: PropsWithChildren) {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);

  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  container: { pointerEvents: 'box-none' },
});
