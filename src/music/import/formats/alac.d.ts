declare module 'alac/src/ag_dec' {
  interface Bits {
    bitPosition: number;
    peek: (count: number) => number;
    read: (count: number) => number;
    advance: (count: number) => void;
  }
  const rice: {
    ag_params: (
      mean: number,
      rate: number,
      limit: number,
      full: number,
      part: number,
      maxRun: number,
    ) => object;
    dyn_decomp: (params: object, bits: Bits, residuals: Int32Array, length: number, depth: number) => boolean;
  };
  export default rice;
}

declare module 'alac/src/dp_dec' {
  const predictor: {
    unpc_block: (
      residuals: Int32Array,
      output: Int32Array,
      length: number,
      coefficients: Int16Array | null,
      order: number,
      depth: number,
      shift: number,
    ) => void;
  };
  export default predictor;
}
