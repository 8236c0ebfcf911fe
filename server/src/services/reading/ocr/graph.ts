import onnxProto, { type onnx as Onnx } from "onnx-proto";

const { onnx } = onnxProto;

/** Where ONNX Runtime keeps the operators that it adds to the standard. */
export const RUNTIME_DOMAIN = "com.microsoft";

export type Node = Onnx.NodeProto;

/** An ONNX model opened for editing. Paddle's exporter keeps every weight in a Constant node. */
export class Graph {
  nodes: Node[];
  private readonly model: Onnx.ModelProto;
  private readonly constants = new Map<string, Onnx.ITensorProto>();

  constructor(bytes: Uint8Array) {
    this.model = onnx.ModelProto.decode(bytes);
    const nodes = this.model.graph!.node as Node[];
    this.nodes = nodes.filter((node) => node.opType !== "Constant");
    for (const node of nodes) {
      if (node.opType === "Constant") this.constants.set(node.output[0]!, node.attribute[0]!.t!);
    }
  }

  /** The nodes that follow `start` in the graph's order, if they are of these types. */
  following(start: Node, ...types: string[]): Node[] | undefined {
    const from = this.nodes.indexOf(start) + 1;
    const found = this.nodes.slice(from, from + types.length);
    return types.every((type, index) => found[index]?.opType === type) ? found : undefined;
  }

  readersOf(node: Node): Node[] {
    return this.nodes.filter((other) => other.input.includes(node.output[0]!));
  }

  shape(name: string): number[] {
    return this.constants.get(name)!.dims!.map(Number);
  }

  values(name: string): Float32Array {
    return new Float32Array(new Uint8Array(this.constants.get(name)!.rawData!).buffer);
  }

  /** The constant that an arithmetic node applies. */
  operand(node: Node): Float32Array {
    return this.values(node.input.find((name) => this.constants.has(name))!);
  }

  /** Adds a constant and returns its name. */
  constant(values: Float32Array | Uint8Array, dims = [values.length]): string {
    const { FLOAT, UINT8 } = onnx.TensorProto.DataType;
    const name = `constant_${this.constants.size}`;
    const dataType = values instanceof Float32Array ? FLOAT : UINT8;
    this.constants.set(name, { dims, dataType, rawData: new Uint8Array(values.buffer) });
    return name;
  }

  /** Puts `added` where `removed` stood. The last node added takes over the output of the last one removed. */
  replace(removed: Node[], added: Node[]): void {
    added.at(-1)!.output = removed.at(-1)!.output;
    this.nodes.splice(this.nodes.indexOf(removed[0]!), removed.length, ...added);
  }

  /** The edited model, taking and giving tensors of any shape. */
  encode(): Uint8Array {
    const graph = this.model.graph!;
    const used = new Set(this.nodes.flatMap((node) => node.input));
    this.model.opsetImport.push({ domain: RUNTIME_DOMAIN, version: 1 });
    graph.node = this.nodes;
    graph.initializer = [...this.constants].filter(([name]) => used.has(name)).map(([name, t]) => ({ ...t, name }));
    for (const value of [...graph.input!, ...graph.output!]) value.type!.tensorType!.shape = null;
    return onnx.ModelProto.encode(this.model).finish();
  }
}

export function createNode(opType: string, input: string[], attributes: Record<string, number | number[]> = {}): Node {
  const { FLOAT, INTS } = onnx.AttributeProto.AttributeType;
  const attribute = Object.entries(attributes).map(([name, value]) =>
    Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: FLOAT, f: value },
  );
  return onnx.NodeProto.create({ opType, input, attribute, output: [`${input[0]}_${opType}`] });
}
