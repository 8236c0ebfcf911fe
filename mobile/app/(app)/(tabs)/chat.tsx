import { ChatScreen } from "@/components/chat/ChatScreen";

export default ChatScreen;
