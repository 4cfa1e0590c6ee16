import { once } from "node:events";
import express from "express";

/** An Express app on loopback. While `outage` is set it answers with that `{ status, body }`, or drops the connection for "cut". */
export async function startLoopback() {
  const service = { app: express(), outage: null };
  service.app.use((request, response, next) => {
    if (!service.outage) return next();
    return service.outage === "cut" ? request.socket.destroy() : response.status(service.outage.status).send(service.outage.body);
  });
  const listener = service.app.listen(0, "127.0.0.1");
  await once(listener, "listening");
  service.url = `http://127.0.0.1:${listener.address().port}`;
  service.stop = () => new Promise((resolve) => listener.close(resolve).closeAllConnections());
  return service;
}
