import { useEffect, useState } from "react";
import { Image, type ImageProps } from "react-native";

/** 80 MB once decoded. Android ends an app that draws a picture of over 100 MB. */
const MAX_WHOLE_PIXELS = 20_000_000;

/** A picture to zoom into. Android halves one of over 2,048 pixels unless told not to, which a huge one needs. */
export function SharpImage({ uri, ...props }: Omit<ImageProps, "source"> & { uri: string }) {
  const [measured, setMeasured] = useState({ uri: "", pixels: Infinity });
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setMeasured({ uri, pixels: width * height }),
      () => setMeasured({ uri, pixels: Infinity }),
    );
  }, [uri]);
  const fitsWhole = measured.uri === uri && measured.pixels <= MAX_WHOLE_PIXELS;
  return <Image {...props} source={{ uri }} resizeMethod={fitsWhole ? "none" : "resize"} />;
}
