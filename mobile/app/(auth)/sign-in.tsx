import { DeletedNotice } from "@/components/auth/DeletedNotice";
import { ExpiredNotice, SignInOptions } from "@/components/auth/SignInOptions";
import { Welcome } from "@/components/auth/Welcome";

export default function SignIn() {
  return (
    <Welcome>
      <DeletedNotice />
      <ExpiredNotice />
      <SignInOptions />
    </Welcome>
  );
}
