import { render, screen } from "@testing-library/react-native";
import { Image } from "react-native";
import { SharpImage } from "@/components/ui/SharpImage";

test.each([
  ["a 12 megapixel photo is drawn whole", 3024, 4032, "none"],
  ["a 108 megapixel import is scaled down", 9000, 12000, "resize"],
])("on Android, %s", (_, width, height, resizeMethod) => {
  jest.spyOn(Image, "getSize").mockImplementation((_uri, give) => give(width, height));
  render(<SharpImage uri="file:///receipt.jpg" />);
  expect(screen.UNSAFE_getByType(Image).props.resizeMethod).toBe(resizeMethod);
});
