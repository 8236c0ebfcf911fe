import { ExpiredNotice, SignInOptions } from "@/components/auth/SignInOptions";
import { Welcome } from "@/components/auth/Welcome";

export default function SignIn() {
  return (
    <Welcome>
      <ExpiredNotice />
      <SignInOptions />
    </Welcome>
  );
}
