const { TestEnvironment } = require('jest-environment-node');
const vm = require('node:vm');

/**
 * Jest's Node environment with an ordinary global object. In the usual sandbox each use of `Math`, `Object` or any
 * other global is a call into Node.
 */
module.exports = class extends TestEnvironment {
  constructor(config, context) {
    const { createContext } = vm;
    vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
    super(config, context);
    vm.createContext = createContext;
  }
};
