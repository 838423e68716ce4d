import { checkBulkChange, type BulkChange, type BulkDraft } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { FormScreen } from "../../../components/form/FormScreen";
import { useForm } from "../../../components/form/use-form";
import { useAppDispatch } from "../../../state/hooks";
import { usePurposesQuery } from "../../../state/queries/purposes";
import { changeMeetups, useSelectionContentsQuery } from "../../../state/queries/selecting";
import { useSuggestionsQuery } from "../../../state/queries/suggestions";
import { useText } from "../../../text/catalogue";
import type { ScreenProps } from "../../routes";
import { ChosenBar } from "../editor/ChosenBar";
import { PurposeField } from "../editor/PurposeField";
import { FriendsChange } from "./FriendsChange";
import { PlaceChange } from "./PlaceChange";

/** Sets the purpose or the place of the selected meetups, or adds or removes friends. */
export function ChangeMeetupsScreen({ route }: ScreenProps<"ChangeMeetups">): ReactNode {
  const { kind, ids } = route.params;
  const text = useText();
  const dispatch = useAppDispatch();
  const { data: purposes } = usePurposesQuery(undefined, { skip: kind !== "purpose" });
  const { data: contents } = useSelectionContentsQuery(ids, { skip: kind === "purpose" });
  const isOfFriends = kind !== "purpose" && kind !== "place";
  const friends = useSuggestionsQuery({ skip: !isOfFriends }).data?.friends;
  const [spared, setSpared] = useState<readonly string[]>([]);
  const changedIds =
    contents?.places.flatMap((at) => (spared.includes(at.place) ? [] : at.ids)) ?? ids;
  const save = (change: BulkChange): Promise<boolean> =>
    dispatch(changeMeetups(changedIds, change));
  const form = useForm<BulkDraft, BulkChange>({
    fields: {},
    start: { kind, purposeId: "", place: "", friendIds: [] },
    isStored: false,
    check: checkBulkChange,
    save,
  });

  return (
    <FormScreen
      title={text.selecting.title(changedIds.length)}
      refusals={form.refusals}
      isGone={false}
      onSave={form.submit}
      banner={friends && <ChosenBar friends={friends} chosenIds={form.draft.friendIds} />}
    >
      {purposes && (
        <PurposeField
          purposes={purposes}
          chosenId={form.draft.purposeId}
          problem={form.problems.purposeId}
          change={form.change}
        />
      )}
      {contents && kind === "place" && (
        <PlaceChange
          form={form}
          places={contents.places}
          spared={spared}
          onSpare={setSpared}
          onClear={() => form.finish(() => save({ kind, place: "" }))}
        />
      )}
      {contents && friends && (
        <FriendsChange form={form} friends={friends} presentIds={contents.friendIds} />
      )}
    </FormScreen>
  );
}
