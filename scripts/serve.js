// Serves a web export on this machine: `node scripts/serve.js <folder> <port>`.
const { createServer } = require('node:http');
const handler = require('serve-handler');

function serve(folder, port = 0) {
  const server = createServer((request, response) =>
    handler(request, response, { public: folder }),
  );
  return new Promise((resolve) => {
    server.listen(port, '127.0.0.1', () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() }),
    );
  });
}

module.exports = serve;

if (require.main === module) {
  serve(process.argv[2], Number(process.argv[3])).then(({ url }) =>
    console.log(`Serving at ${url}`),
  );
}
