import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkColors, pageWidth, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import type { Size } from '../../utils/shapes';

const MARGIN = space.md;
/** The mode picker stays in view under the picture, as a place to scroll from. */
const PICKER_ROOM = 92;
const PANEL_WIDTH = 360;
const LEAST_SPLIT_WIDTH = 560;

interface Props {
  header: ReactNode;
  stage: (room: Size) => ReactNode;
  /** When this changes, a picture that is mostly scrolled away comes back into view. */
  showing: string;
  fullScreen: boolean;
  children: (besidePicture: boolean) => ReactNode;
}

const panelWidthOf = ({ width }: Size): number => Math.min(PANEL_WIDTH, Math.round(width / 2));

function roomOf(page: Size, split: boolean): Size {
  const width = Math.floor(page.width - (split ? panelWidthOf(page) + MARGIN : 2 * MARGIN));
  return { width, height: Math.floor(page.height - (split ? MARGIN : PICKER_ROOM)) };
}

/**
 * The picture over the details, or beside them on a wide screen, or alone. The picture keeps its place in the tree
 * throughout, so turning the phone or going full screen loses neither the zoom nor the decoded pictures.
 */
export function ResultLayout({ header, stage, showing, fullScreen, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [page, setPage] = useState<Size>();
  const split = !!page && page.width >= LEAST_SPLIT_WIDTH && page.width > page.height;
  const room = useMemo(() => page && (fullScreen ? page : roomOf(page, split)), [page, fullScreen, split]);
  const clearance = { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) };

  const scroller = useRef<ScrollView>(null);
  const picture = useRef<View>(null);
  useEffect(() => {
    // Measured now, because the last scroll event may arrive after the tap.
    picture.current?.measureInWindow((_x, y, _width, height) => {
      if (y < -height / 4) scroller.current?.scrollTo({ y: 0 });
    });
  }, [showing]);
  // These layouts cannot be scrolled back.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [split, fullScreen]);

  return (
    <View style={[styles.page, fullScreen && styles.dark, clearance]}>
      {fullScreen ? <StatusBar hidden /> : <View style={styles.column}>{header}</View>}
      <ScrollView
        ref={scroller}
        testID="result-page"
        style={!fullScreen && styles.column}
        scrollEnabled={!split && !fullScreen}
        contentContainerStyle={split && !fullScreen && [styles.split, { height: page.height }]}
        onLayout={({ nativeEvent: { layout } }) => {
          // A browser measures a page that lies under another as empty.
          if (layout.height > 0) setPage({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
        }}
      >
        <View
          ref={picture}
          style={[styles.stage, !fullScreen && styles.edgeRoom, split && !fullScreen && styles.besidePanel]}
        >
          {room && stage(room)}
        </View>
        {page && !fullScreen && split && (
          <ScrollView style={[styles.panel, { width: panelWidthOf(page) }]} contentContainerStyle={styles.details}>
            {children(true)}
          </ScrollView>
        )}
        {page && !fullScreen && !split && <View style={[styles.details, styles.below]}>{children(false)}</View>}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: darkColors.page },
  column: { width: '100%', maxWidth: pageWidth.wide, alignSelf: 'center' },
  split: { flexDirection: 'row' },
  stage: { alignItems: 'center' },
  edgeRoom: { paddingTop: 1 },
  besidePanel: { flex: 1, paddingStart: MARGIN },
  panel: { flexGrow: 0 },
  details: { flexGrow: 1, gap: space.md, paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  below: { width: '100%', maxWidth: pageWidth.reading, alignSelf: 'center', paddingTop: MARGIN },
}));
