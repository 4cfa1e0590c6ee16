import { fileURLToPath } from "node:url";
import express from "express";
import serveCompressed from "express-static-gzip";
import { HttpError } from "../errors.js";

const WEB_BUILD = fileURLToPath(new URL("../../../app/dist", import.meta.url));

// The build puts a hash of the contents into these files' names.
const isHashed = (file) => /[.-][0-9a-f]{32}[.@]/.test(file);

export function webApp() {
  const setHeaders = (response, file) => response.setHeader("Cache-Control", isHashed(file) ? "public, max-age=31536000, immutable" : "no-cache");
  return express
    .Router()
    .get("/{*screen}", (request, response, next) => {
      // Any address that a browser opens as a page is a screen of the app.
      if (request.path === "/" || (request.headers.accept?.startsWith("text/html") && !request.path.includes("."))) request.url = "/index.html";
      next();
    })
    .use(serveCompressed(WEB_BUILD, { enableBrotli: true, orderPreference: ["br"], index: false, serveStatic: { setHeaders, dotfiles: "allow" } }))
    .get("/index.html", () => {
      throw new HttpError(404, "not_found", 'The web app has not been built. Run "npm run build", and start the server again.');
    });
}
