import type { ImportPlan, Mention } from "@meetup/import";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/controls/Text";
import { SomeOf } from "../../components/lists/SomeOf";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { Disclosure } from "./Disclosure";
import { excerptOf } from "./excerpt";

/** What is left out or shortened, and why. Each line unfolds into its entries. */
export function Remarks({ remarks }: Pick<ImportPlan, "remarks">): ReactNode {
  const { importing, writing } = useText();
  const formats = useFormats();
  const lineOf = ({ row, startAt, memo }: Mention): string =>
    writing.line(
      [
        row ? importing.row(row) : "",
        startAt ? formats.shortDate(startAt) : "",
        excerptOf(memo),
      ].filter(Boolean),
    );

  return (
    <View>
      {[...remarks].map(([remark, mentions]) => (
        <Disclosure key={remark} title={importing.remarks[remark](mentions.length)}>
          <SomeOf items={mentions} atFirst={5}>
            {(mention, at) => (
              <Text key={at} kind="small" tone="secondary" numberOfLines={2}>
                {lineOf(mention)}
              </Text>
            )}
          </SomeOf>
        </Disclosure>
      ))}
    </View>
  );
}
