import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import axios from "axios";
import { getItemAsync } from "expo-secure-store";
import { databases } from "expo-sqlite";
import { checkAccountPassword, eraseDevice } from "../../api/account";
import { billing } from "../../api/billing";
import { find, findText, install, press, tap, type } from "../../testing/app";

// What a phone adds to the browser tests: the keychain and NetInfo. The server here holds no records.
const server = {};
const part = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");
const accessToken = `${part({})}.${part({ iat: 0, exp: 900 })}.x`;
const news = { records: [], removed: [], activity: [], cursor: "c" };

const ROUTES = {
  "/auth/login": () => ({ accessToken, refreshToken: "secret-refresh", user: server.user }),
  "/auth/forgot": () => ({}),
  "/auth/reset": (body) => ((server.reset = body), ROUTES["/auth/login"]()),
  "/auth/logout": () => ({}),
  "/account/premium": ({ active }) => ((server.user = { ...server.user, premium: active }), { active }),
  "/sync/pull": () => ({ ...news, books: [], hasMore: false, user: server.user }),
  "/sync/push": ({ changes }) => ({
    ...news,
    accepted: changes.map(({ changeId }) => ({ changeId, version: 1 })),
    rejected: [],
  }),
};

axios.defaults.adapter = async ({ url, data }) => {
  if (server.isDown) throw new Error("Network Error");
  return { status: 200, headers: {}, data: ROUTES[url](JSON.parse(data ?? "{}")) };
};

async function fillInSignIn() {
  Object.assign(server, { isDown: false, user: { id: "amina", email: "amina@example.com", premium: false } });
  await install();
  await tap("Sign in with email");
  await type("Email", "amina@example.com");
  await type("Password", "correct horse");
  await type("Server address", "localhost");
}

async function signIn() {
  await fillInSignIn();
  await tap("Sign in");
  await find("button", "Synced");
}

const changeConnection = (isDown) =>
  act(async () => {
    server.isDown = isDown;
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected: !isDown });
  });

beforeEach(() => eraseDevice());

test("tokens are kept in the keychain alone, and a sign-out takes them and the books away", async () => {
  await signIn();
  expect(await getItemAsync("daybook.session")).toContain("secret-refresh");
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    "secret-refresh",
  );

  await tap("Synced");
  await tap("Sign out");
  await findText("Keep a copy on this device");
  await tap("Sign out");
  await find("button", "Continue as guest");
  expect(await getItemAsync("daybook.session")).toBeNull();
  expect(databases.has("daybook-amina.db")).toBe(false);
});

test("the queue is sent as soon as NetInfo reports a connection, without waiting for the back-off", async () => {
  await signIn();
  await changeConnection(true);
  await tap("Add transaction");
  await type("Amount", "3");
  await press("checkbox", "Food");
  await tap("Save");
  await find("button", "Pending 1");

  const reconnectedAt = Date.now();
  await changeConnection(false);
  await find("button", "Synced");
  expect(Date.now() - reconnectedAt).toBeLessThan(1_000);
});

test("a purchase that fails leaves Premium off, and listeners hear of a purchase and of a lapse", async () => {
  await signIn();
  const heard = [];
  const stop = billing.onChange((isPremium) => heard.push(isPremium));
  server.isDown = true;
  await expect(billing.purchasePremium()).rejects.toMatchObject({ code: "offline" });
  server.isDown = false;
  await act(billing.purchasePremium);
  await act(billing.lapse);
  stop();
  expect(heard).toEqual([true, false]);
});

test("a new account under the same address does not stand in for a forgotten PIN", async () => {
  await signIn();
  await act(() => checkAccountPassword("correct horse"));
  server.user = { ...server.user, id: "stranger" };
  await act(() =>
    expect(checkAccountPassword("another one")).rejects.toMatchObject({ code: "passwordWrong" }),
  );
  expect(await getItemAsync("daybook.session")).toBeNull();
});

test("a mailed code sets a new password and signs in", async () => {
  await fillInSignIn();
  await tap("Forgot your password?");
  await tap("Send code");
  await type("Code", "ABCD-EFGH-JKMN");
  await type("New password", "a new password");
  await tap("Save");
  await find("button", "Synced");
  expect(server.reset).toEqual({
    email: "amina@example.com",
    password: "a new password",
    code: "ABCD-EFGH-JKMN",
  });
});
