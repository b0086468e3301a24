import { useCalendars, Weekday } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/i18n";
import { corner, themedStyles } from "@/theme";
import { daysOfMonth, noonOf } from "@/utilities/calendarDate";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { IconButton } from "./IconButton";
import { Sheet } from "./Sheet";
import { Tappable } from "./Tappable";

export interface DatePickerProps {
  title: string;
  /** The day to start from, or null while it is closed. */
  openedOn: string | null;
  onPick: (date: string) => void;
  onClose: () => void;
}

/** A calendar in the app's language, for where the platform's own cannot be. */
export function CalendarSheet({ title, openedOn, onPick, onClose }: DatePickerProps) {
  return (
    <Sheet visible={openedOn !== null} title={title} onClose={onClose}>
      {openedOn !== null && <MonthGrid chosen={openedOn} onPick={onPick} />}
    </Sheet>
  );
}

function MonthGrid({ chosen, onPick }: { chosen: string; onPick: (date: string) => void }) {
  const { t } = useTranslation("common");
  const format = useFormat();
  const styles = useStyles();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const days = daysOfMonth(chosen, monthsAhead);
  const firstWeekday = useCalendars()[0].firstWeekday ?? Weekday.MONDAY;
  const blanks = (noonOf(days[0]).getDay() + Weekday.SUNDAY - firstWeekday + 7) % 7;

  return (
    <>
      <Row justify="space-between">
        <IconButton icon="back" label={t("previousMonth")} onPress={() => setMonthsAhead(monthsAhead - 1)} />
        <AppText bold>{format.month(days[0])}</AppText>
        <IconButton icon="forward" label={t("nextMonth")} onPress={() => setMonthsAhead(monthsAhead + 1)} />
      </Row>
      <Row gap="none" wrap>
        {days.slice(7 - blanks, 14 - blanks).map((day) => (
          <AppText key={`weekday ${day}`} variant="small" tone="muted" centered style={styles.column}>
            {format.weekdayInitial(day)}
          </AppText>
        ))}
        {days.map((day, index) => (
          <Tappable
            key={day}
            aria-label={format.date(day)}
            style={[
              styles.column,
              index === 0 && { marginLeft: `${blanks * COLUMN_PERCENT}%` },
              day === chosen && styles.chosen
            ]}
            onPress={() => onPick(day)}
          >
            <AppText centered tone={day === chosen ? "onAccent" : "text"}>
              {index + 1}
            </AppText>
          </Tappable>
        ))}
      </Row>
    </>
  );
}

const COLUMN_PERCENT = 14.28;

const useStyles = themedStyles((palette) => ({
  column: { width: `${COLUMN_PERCENT}%` },
  chosen: { backgroundColor: palette.accent, borderRadius: corner.md }
}));
