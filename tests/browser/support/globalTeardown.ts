export default function stopServer() {
  return globalThis.devServer.stop();
}
