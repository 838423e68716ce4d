import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../components/controls/Text";
import { EmptyNote } from "../../components/screen/EmptyNote";
import { BackButton, Header } from "../../components/screen/Header";
import { NotReady } from "../../components/screen/NotReady";
import { useMeetupPages } from "../../state/queries/meetup-pages";
import { usePurposesQuery } from "../../state/queries/purposes";
import { useText } from "../../text/catalogue";
import { purposeName } from "../../text/wording";
import { BAR_TEXT_SCALE } from "../../theme/tokens";
import { MeetupList } from "../meetups/list/MeetupList";
import { SelectableScreen } from "../meetups/select/SelectableScreen";
import { SelectButton } from "../meetups/select/SelectButton";
import type { ScreenProps } from "../routes";
import { usePeriodName } from "./use-period-name";

/** The meetups behind one line of the purposes' ranking. */
export function PurposeMeetupsScreen({ route }: ScreenProps<"PurposeMeetups">): ReactNode {
  const text = useText();
  const { purposeId, period, span } = route.params;
  const periodName = usePeriodName(period);
  const purpose = usePurposesQuery().data?.find(({ id }) => id === purposeId);
  const filter = { order: "newest", purposeId, span } as const;
  const isEmpty = useMeetupPages({ filter }).stretch?.below.length === 0;
  if (!purpose) return <NotReady />;

  const line = { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE, style: styles.line };
  const title = (
    <>
      <Text role="heading" kind="section" {...line}>
        {purposeName(text, purposeId, purpose.label)}
      </Text>
      <Text kind="small" tone="secondary" {...line}>
        {periodName}
      </Text>
    </>
  );
  return (
    <SelectableScreen
      filter={filter}
      header={
        <Header title={title} leading={<BackButton />} trailing={!isEmpty && <SelectButton />} />
      }
    >
      <MeetupList filter={filter} whenEmpty={<EmptyNote message={text.stats.noneLeft} />} />
    </SelectableScreen>
  );
}

const styles = StyleSheet.create({ line: { textAlign: "center" } });
