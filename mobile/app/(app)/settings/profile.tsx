import { ProfileEditor } from "@/components/settings/ProfileEditor";
import { useAccount } from "@/lib/store/account";

export default function ProfileScreen() {
  const profile = useAccount((account) => account.profile);
  return profile && <ProfileEditor profile={profile} />;
}
