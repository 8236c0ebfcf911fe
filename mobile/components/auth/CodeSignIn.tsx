import { zodResolver } from "@hookform/resolvers/zod";
import { signInSchema } from "@tax-receipts/core";
import { useForm } from "react-hook-form";
import { Button, FormField } from "@/components/ui";
import { describeError } from "@/lib/api/errors";
import { t } from "@/lib/i18n";
import { signIn } from "@/lib/store/session";

const [localSignInSchema] = signInSchema.options;

export function CodeSignIn({ email = "" }: { email?: string }) {
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(localSignInSchema),
    defaultValues: { provider: "local" as const, email, token: "" },
  });
  const submit = handleSubmit((input) =>
    signIn(input).catch((error: unknown) => setError("token", { message: describeError(error).message })),
  );

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t("auth.email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("token")}
      />
      <FormField
        control={control}
        name="token"
        label={t("auth.code")}
        hint={t("auth.codeHint")}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={t("auth.signIn")} busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
