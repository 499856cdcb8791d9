import {
  forgotPasswordSchema,
  parseOrRefuse,
  registerSchema,
  resetPasswordSchema,
  signInSchema,
  type User,
} from "@daybook/core";
import type { TextKey } from "@daybook/i18n";
import type { Api } from "@daybook/store/sync";
import { useState, type ReactNode } from "react";
import { enterAccount, lastServer } from "../../api/account";
import { getApi } from "../../api/client";
import { Button } from "../../components/Button";
import { EmailField } from "../../components/form/ContactFields";
import { useFormOf } from "../../components/form/Form";
import { FormScreen, type AfterSave } from "../../components/form/FormScreen";
import { TextField, VERBATIM } from "../../components/form/TextField";
import { Notice } from "../../components/Notice";
import { useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";
import { CodeField, PasswordField } from "./fields";

type Step = "signIn" | "register" | "forgot" | "reset";
type Values = Record<"email" | "password" | "code" | "server", string>;

const WORDS: Record<Step, { title: TextKey; save: TextKey }> = {
  signIn: { title: "account.signInWithEmail", save: "account.signIn" },
  register: { title: "account.register", save: "account.create" },
  forgot: { title: "account.resetPassword", save: "account.sendCode" },
  reset: { title: "account.resetPassword", save: "common.save" },
};

function signIn(api: Api, step: Step, { server, ...typed }: Values): Promise<User> {
  if (step === "register") return api.register(server, parseOrRefuse(registerSchema, typed));
  if (step === "reset") return api.resetPassword(server, parseOrRefuse(resetPasswordSchema, typed));
  return api.signIn(server, parseOrRefuse(signInSchema, typed));
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslator();
  const email = useSettings(({ account }) => account?.email ?? "");
  const [step, setStep] = useState<Step>("signIn");
  const form = useFormOf<Values>({ email, password: "", code: "", server: lastServer() });
  const goTo = (next: Step): void => (form.clearErrors(), setStep(next));

  async function save(values: Values): Promise<AfterSave> {
    // Another account brings a navigator of its own, so there is nothing to go back to.
    if (step !== "forgot")
      return (await enterAccount((api) => signIn(api, step, values))) ? "stay" : undefined;
    await (await getApi()).requestReset(values.server, parseOrRefuse(forgotPasswordSchema, values).email);
    form.setValue("password", "");
    goTo("reset");
    return "stay";
  }

  const link = (label: TextKey, next: Step): ReactNode => (
    <Button label={t(label)} variant="link" onPress={() => goTo(next)} />
  );
  return (
    <FormScreen
      key={step}
      title={t(WORDS[step].title)}
      saveLabel={t(WORDS[step].save)}
      bookless
      form={form}
      onSave={save}
    >
      {email !== "" && step === "signIn" && <Notice text={t("errors.signInAgain")} />}
      <EmailField autoComplete="email" autoFocus={step !== "reset"} />
      {step === "reset" && <CodeField hint={t("account.codeSent")} />}
      {step !== "forgot" && (
        <PasswordField
          isNew={step !== "signIn"}
          label={t(step === "reset" ? "account.newPassword" : "account.password")}
        />
      )}
      <TextField
        name="server"
        label={t("account.server")}
        hint={t("account.serverHint")}
        inputMode="url"
        {...VERBATIM}
      />
      {step === "signIn" ? (
        <>
          <Button label={t("account.register")} variant="secondary" onPress={() => goTo("register")} />
          {link("account.forgot", "forgot")}
        </>
      ) : (
        link("account.backToSignIn", "signIn")
      )}
      {step === "forgot" && link("account.haveCode", "reset")}
    </FormScreen>
  );
}
