import { render, screen } from "@testing-library/react-native";
import { PdfView } from "@/components/documents/PdfView";

jest.mock("@/lib/store/files", () => ({ useOriginal: () => ({ uri: null, failed: true }) }));
jest.mock("@/components/documents/ZoomablePage", () => ({ ZoomablePage: "ZoomablePage" }));

test("a PDF whose original is out of reach shows the picture of its page", () => {
  render(<PdfView document={{ pageCount: 1 }} />);
  expect(screen.UNSAFE_getByType("ZoomablePage").props.page).toBe(1);
});
