import { View } from "react-native";

import { corner, themedStyles } from "@/theme";

interface ProgressLineProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressLine({ label, done, total }: ProgressLineProps) {
  const styles = useStyles();
  const share = total > 0 ? Math.min(1, done / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${share * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 4, borderRadius: corner.round, backgroundColor: palette.border, overflow: "hidden" },
  done: { height: 4, backgroundColor: palette.accentText }
}));
