import protobuf from 'protobufjs';

export interface OnnxTensor {
  dims: number[];
  dataType: number;
  rawData: Uint8Array;
}

export interface OnnxNode {
  opType: string;
  input: string[];
  output: string[];
  attribute: { name: string; type: number; f?: number; t?: OnnxTensor }[];
}

export interface OnnxModel {
  graph: { node: OnnxNode[] };
}

/** The fields of onnx.proto that the two models use. Messages that are only copied stay bytes. */
const MODEL_MESSAGE = protobuf
  .parse(
    `syntax = "proto2";
    message Model { optional int64 ir_version = 1; optional Graph graph = 7; repeated bytes opset_import = 8; }
    message Graph {
      repeated Node node = 1; optional string name = 2; repeated Tensor initializer = 5;
      repeated bytes input = 11; repeated bytes output = 12;
    }
    message Node {
      repeated string input = 1; repeated string output = 2; optional string op_type = 4;
      repeated Attribute attribute = 5;
    }
    message Attribute {
      optional string name = 1; optional float f = 2; optional int64 i = 3; optional bytes s = 4;
      optional Tensor t = 5; repeated float floats = 7; repeated int64 ints = 8; optional int32 type = 20;
    }
    message Tensor {
      repeated int64 dims = 1; optional int32 data_type = 2; repeated float float_data = 4 [packed = true];
      repeated int32 int32_data = 5 [packed = true]; repeated int64 int64_data = 7 [packed = true];
      optional string name = 8; optional bytes raw_data = 9;
    }`,
  )
  .root.lookupType('Model');

export function decodeModel(file: Uint8Array): OnnxModel {
  return MODEL_MESSAGE.toObject(MODEL_MESSAGE.decode(file), {
    longs: Number,
    arrays: true,
  }) as OnnxModel;
}

export function encodeModel(model: OnnxModel): Uint8Array {
  return MODEL_MESSAGE.encode(MODEL_MESSAGE.fromObject(model)).finish();
}
