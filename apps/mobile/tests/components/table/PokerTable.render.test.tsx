import { fireEvent, screen } from "@testing-library/react-native";
import { replayHand } from "@trainer/engine/betting";

import { PokerTable } from "@/components/table";
import { WagerSlider } from "@/components/table/WagerSlider";

import { writtenHand } from "../../../../../packages/engine/tests/support/writtenHand";
import { renderInApp } from "../../support/renderInApp";

const { frames } = replayHand(
  writtenHand({
    stacks: [1000, 400, 2000],
    hands: ["AhKd", "QsQc", "7c2d"],
    board: "Qh8s3d4c9h",
    actions: "allin 1000, allin 400, call"
  })
);

async function draw(frame, props = {}) {
  await renderInApp(<PokerTable frame={frame} heroSeat={0} onSeatPress={() => {}} {...props} />);
  fireEvent(screen.getByTestId("poker-table"), "layout", {
    nativeEvent: { layout: { width: 356, height: 360 } }
  });
}

test("the hero's cards are spoken, and the others stay face down until they are shown", async () => {
  const onSeatPress = jest.fn();
  await draw(
    frames.find(({ toAct }) => toAct === 0),
    { onSeatPress }
  );
  fireEvent.press(
    screen.getByRole("button", { name: /^You, BTN, 1,000, .*ace of hearts, king of diamonds.*To act/ })
  );
  expect(onSeatPress).toHaveBeenCalledWith(0);
  expect(screen.queryByLabelText(/queen of spades/)).toBeNull();
  expect(screen.getByLabelText("Dealer button")).toBeTruthy();
});

test("a showdown has the board, the hands, each pot and its winner", async () => {
  await draw(frames.at(-1));
  expect(screen.getByLabelText("nine of hearts")).toBeTruthy();
  expect(screen.getByLabelText(/^SB, 1,200, .*queen of spades/)).toBeTruthy();
  expect(screen.getByText("Main 1,200 · Side 1,200")).toBeTruthy();
  expect(screen.getByLabelText("SB has won 1,200")).toBeTruthy();
  expect(screen.getByLabelText("BTN has won 1,200")).toBeTruthy();
});

test("the slider gives its wager in big blinds", async () => {
  await renderInApp(<WagerSlider wager={500} bounds={{ minTo: 400, maxTo: 5000, bigBlind: 200 }} />);
  expect(screen.getByText("2.5 BB")).toBeTruthy();
});

test("a screen reader moves the slider by a big blind, within the rules", async () => {
  const onChange = jest.fn();
  await renderInApp(
    <WagerSlider wager={450} bounds={{ minTo: 400, maxTo: 5000, bigBlind: 200 }} onChange={onChange} />
  );
  for (const actionName of ["increment", "decrement"])
    fireEvent(screen.getByRole("slider"), "accessibilityAction", { nativeEvent: { actionName } });
  expect(onChange.mock.calls).toEqual([[650], [400]]);
});
