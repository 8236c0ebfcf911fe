import { createNode, RUNTIME_DOMAIN, type Graph, type Node } from "./graph";

const MIN_WIDE_CHANNELS = 128;
const ZERO_POINT = 128;

/** Makes a convolution give `scale * output + shift`. */
function scaleOutput(graph: Graph, conv: Node, scale: number, shift: number): void {
  const [, weights, bias] = conv.input as [string, string, string];
  conv.input[1] = graph.constant(
    graph.values(weights).map((weight) => weight * scale),
    graph.shape(weights),
  );
  conv.input[2] = graph.constant(graph.values(bias).map((value) => value * scale + shift));
}

/** Makes a 1×1 convolution act as if its input were `scale * input + shift`. */
function scaleInput(graph: Graph, conv: Node, scale: number, shift: number): void {
  const weights = graph.values(conv.input[1]!);
  const bias = graph.values(conv.input[2]!);
  const inputs = weights.length / bias.length;
  for (let index = 0; index < weights.length; index++) {
    bias[Math.floor(index / inputs)]! += weights[index]! * shift;
    weights[index]! *= scale;
  }
  conv.input = [conv.input[0]!, graph.constant(weights, graph.shape(conv.input[1]!)), graph.constant(bias)];
}

/** `scale * input + shift` as a step that the runtime can keep in its fast memory layout, unlike Mul and Add. */
function affineNode(graph: Graph, input: string, channels: number, scale: number, shift: number): Node {
  const constants = [scale, shift, 0, 1].map((value) => graph.constant(new Float32Array(channels).fill(value)));
  return createNode("BatchNormalization", [input, ...constants], { epsilon: 0 });
}

/** Eight passes over the data follow each convolution of the backbone. Two or three give the same result. */
export function foldScalarSteps(graph: Graph): void {
  const scalars = (steps: Node[]) => steps.map((step) => graph.operand(step)[0]!) as [number, number];
  for (const conv of graph.nodes.filter((node) => node.opType === "Conv")) {
    const affine = conv.input.length === 3 && graph.following(conv, "Mul", "Add");
    if (!affine) continue;
    scaleOutput(graph, conv, ...scalars(affine));
    graph.replace([conv, ...affine], [conv]);

    const activation = graph.following(conv, "Add", "Clip", "Mul", "Div", "Mul", "Add");
    if (!activation) continue;
    const gate = createNode("HardSigmoid", conv.output, { alpha: 1 / 6, beta: 0.5 });
    const swish = createNode("Mul", [conv.output[0]!, gate.output[0]!]);
    const [scale, shift] = scalars(activation.slice(-2));
    const readers = graph.readersOf(activation.at(-1)!);
    // A wider kernel pads its input with zeros, which a folded shift would move.
    if (readers.every((reader) => reader.opType === "Conv" && graph.shape(reader.input[1]!)[3] === 1)) {
      for (const reader of readers) scaleInput(graph, reader, scale, shift);
      graph.replace(activation, [gate, swish]);
    } else {
      const channels = graph.shape(conv.input[1]!)[0]!;
      graph.replace(activation, [gate, swish, affineNode(graph, swish.output[0]!, channels, scale, shift)]);
    }
  }
}

/** Grey is the same in all three colours, so the first layer's weights for them can be added up. */
export function takeGrey(graph: Graph): void {
  const conv = graph.nodes[0]!;
  const colour = graph.values(conv.input[1]!);
  const grey = new Float32Array(colour.length / 3);
  colour.forEach((weight, index) => (grey[Math.floor(index / 27) * 9 + (index % 9)]! += weight));
  conv.input[1] = graph.constant(grey, [grey.length / 9, 1, 3, 3]);
}

/** The recogniser's one pooling step assumes a line 48 pixels high. */
export function takeAnyHeight(graph: Graph): void {
  const pool = graph.nodes.find((node) => node.opType === "AveragePool")!;
  const down = createNode("ReduceMean", pool.input, { axes: [2] });
  graph.replace([pool], [down, createNode("AveragePool", down.output, { kernel_shape: [1, 2], strides: [1, 2] })]);
}

/** Weights as bytes about `ZERO_POINT`, with a scale for each output, in the order that a matrix product takes. */
function quantise(weights: Float32Array, outputs: number, inputs: number) {
  const bytes = new Uint8Array(weights.length);
  const scales = new Float32Array(outputs);
  for (let output = 0; output < outputs; output++) {
    const row = weights.subarray(output * inputs, (output + 1) * inputs);
    const scale = (scales[output] = Math.max(...row.map(Math.abs), 1e-9) / 127);
    row.forEach((weight, input) => (bytes[input * outputs + output] = Math.round(weight / scale) + ZERO_POINT));
  }
  return { bytes, scales };
}

/** The wide 1×1 convolutions take most of the time. As 8-bit matrix products they are quicker and read as well. */
export function quantiseWideLayers(graph: Graph): void {
  for (const conv of graph.nodes.filter((node) => graph.following(node, "HardSigmoid", "Mul"))) {
    const [outputs, inputs] = graph.shape(conv.input[1]!) as [number, number];
    if (inputs < MIN_WIDE_CHANNELS) continue;
    const { bytes, scales } = quantise(graph.values(conv.input[1]!), outputs, inputs);
    const channelsLast = createNode("Transpose", [conv.input[0]!], { perm: [0, 2, 3, 1] });
    const product = createNode("DynamicQuantizeMatMul", [
      ...channelsLast.output,
      graph.constant(bytes, [inputs, outputs]),
      graph.constant(scales),
      graph.constant(Uint8Array.of(ZERO_POINT), []),
    ]);
    product.domain = RUNTIME_DOMAIN;
    const channelsFirst = createNode("Transpose", product.output, { perm: [0, 3, 1, 2] });
    // The convolution stays, to add only its bias, because the runtime merges the steps around it into it.
    const ones = graph.constant(new Float32Array(outputs).fill(1), [outputs, 1, 1, 1]);
    conv.input = [channelsFirst.output[0]!, ones, conv.input[2]!];
    conv.attribute.find(({ name }) => name === "group")!.i = outputs;
    graph.replace([conv], [channelsLast, product, channelsFirst, conv]);
  }
}

/** Drops all but these letters from the last layer, which otherwise scores 6,625 of them. */
export function keepOutputs(graph: Graph, kept: number[]): void {
  const [product, offset] = graph.nodes.slice(-3) as [Node, Node];
  const [features, outputs] = graph.shape(product.input[1]!) as [number, number];
  const [weights, bias] = [graph.operand(product), graph.operand(offset)];
  const keptWeights = Float32Array.from(
    { length: features * kept.length },
    (_, index) => weights[Math.floor(index / kept.length) * outputs + kept[index % kept.length]!]!,
  );
  product.input[1] = graph.constant(keptWeights, [features, kept.length]);
  offset.input[1] = graph.constant(Float32Array.from(kept, (output) => bias[output]!));
}
