// Preloaded into `expo start --localhost`, which would otherwise probe the network for its route.
const route = { iname: null, address: '127.0.0.1', gateway: null, internal: true }

Object.assign(require('lan-network'), {
  lanNetwork: async () => route,
  lanNetworkSync: () => route,
})
