import { decodeModel, encodeModel, type OnnxNode, type OnnxTensor } from './onnx-schema.js';

/** Values of onnx.proto's enumerations. */
const FLOAT_TENSOR = 1;
const FLOAT_ATTRIBUTE = 1;
const TENSOR_ATTRIBUTE = 4;

/**
 * Returns an equivalent model that runs in about half the time. PP-OCRv4 was exported with eight
 * element-wise operators after most convolutions, which ONNX Runtime runs one by one. Written as
 * BatchNormalization and HardSigmoid, they are fused with the convolutions when the model loads.
 */
export function simplifyModel(file: Uint8Array): Uint8Array {
  const model = decodeModel(file);
  const constantNodes = model.graph.node.filter(node => node.opType === 'Constant');
  const nodes = model.graph.node.filter(node => node.opType !== 'Constant');
  const constants = new Map(constantNodes.map(node => [node.output[0], node.attribute[0]?.t]));

  const simplifiedNodes: OnnxNode[] = [];
  let channelCount = 0;
  for (let index = 0; index < nodes.length;) {
    const node = nodes[index];
    if (node?.opType === 'Conv') channelCount = constants.get(node.input[1])?.dims[0] ?? 0;
    const rewrite =
      rewriteHardSwish(nodes.slice(index, index + 4), constants) ??
      rewriteScaleAndShift(nodes.slice(index, index + 2), constants, channelCount);
    simplifiedNodes.push(...(rewrite?.nodes ?? nodes.slice(index, index + 1)));
    index += rewrite?.replacedCount ?? 1;
  }
  return encodeModel({
    ...model,
    graph: { ...model.graph, node: [...constantNodes, ...simplifiedNodes] },
  });
}

type Constants = ReadonlyMap<string | undefined, OnnxTensor | undefined>;

interface Rewrite {
  replacedCount: number;
  nodes: OnnxNode[];
}

/** `x * clip(x + 3, 0, 6) / 6` becomes `x * HardSigmoid(x)`. */
function rewriteHardSwish(chain: readonly OnnxNode[], constants: Constants): Rewrite | null {
  const [add, clip, multiply, divide] = chain;
  if (!add || !clip || !multiply || !divide || !isChain(chain, 'Add Clip Mul Div')) return null;
  if (
    getScalar(constants.get(add.input[1])) !== 3 ||
    getScalar(constants.get(divide.input[1])) !== 6
  )
    return null;
  const attribute = [createFloatAttribute('alpha', 1 / 6), createFloatAttribute('beta', 0.5)];
  return {
    replacedCount: chain.length,
    nodes: [
      { opType: 'HardSigmoid', input: add.input.slice(0, 1), output: clip.output, attribute },
      { ...multiply, output: divide.output },
    ],
  };
}

/** `scale * x + shift` becomes a BatchNormalization with a mean of 0 and a variance of 1. */
function rewriteScaleAndShift(
  chain: readonly OnnxNode[],
  constants: Constants,
  channelCount: number,
): Rewrite | null {
  const [multiply, add] = chain;
  if (!multiply || !add || !isChain(chain, 'Mul Add')) return null;
  const scale = getScalar(constants.get(multiply.input[0]));
  const shift = getScalar(constants.get(add.input[1]));
  if (scale === null || shift === null) return null;

  const parameters = Object.entries({ scale, shift, mean: 0, variance: 1 }).map(([name, value]) =>
    createConstantNode(`${add.output.join()}.${name}`, new Float32Array(channelCount).fill(value)),
  );
  const normalization = {
    opType: 'BatchNormalization',
    input: [...multiply.input.slice(1), ...parameters.flatMap(node => node.output)],
    output: add.output,
    attribute: [createFloatAttribute('epsilon', 0)],
  };
  return { replacedCount: chain.length, nodes: [...parameters, normalization] };
}

/** True if the nodes have the given operators, and each takes the output of the one before it. */
function isChain(nodes: readonly OnnxNode[], operators: string): boolean {
  return (
    nodes.map(node => node.opType).join(' ') === operators &&
    nodes.slice(1).every((node, index) => node.input.includes(nodes[index]?.output[0] ?? ''))
  );
}

function getScalar(tensor: OnnxTensor | undefined): number | null {
  const isScalar = tensor?.dataType === FLOAT_TENSOR && tensor.dims.every(size => size === 1);
  return isScalar ? Buffer.from(tensor.rawData).readFloatLE() : null;
}

function createFloatAttribute(name: string, value: number) {
  return { name, type: FLOAT_ATTRIBUTE, f: value };
}

function createConstantNode(name: string, values: Float32Array): OnnxNode {
  const tensor = {
    dims: [values.length],
    dataType: FLOAT_TENSOR,
    rawData: new Uint8Array(values.buffer),
  };
  return {
    opType: 'Constant',
    input: [],
    output: [name],
    attribute: [{ name: 'value', type: TENSOR_ATTRIBUTE, t: tensor }],
  };
}
