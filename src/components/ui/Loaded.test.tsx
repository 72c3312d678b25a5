import { render, screen } from "@testing-library/react-native";
import { noReply, unreadableReply } from "../../api/failure";
import { NotLoaded } from "./Loaded";

it("blames the connection when no answer came", async () => {
  render(<NotLoaded query={{ error: noReply() }} />);

  expect(await screen.findByText(/^The connection to the server failed/)).toBeOnTheScreen();
});

it("gives the real reason when the server did answer", async () => {
  const error = unreadableReply({ status: 200, isOurs: true, body: {} });
  render(<NotLoaded query={{ error }} />);

  expect(await screen.findByText(/Update Baton/)).toBeOnTheScreen();
});
