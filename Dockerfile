FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp && npm install --global --prefix /daybook /tmp/daybook-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /daybook /usr/local
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
ENV NODE_ENV=production DAYBOOK_HOST=0.0.0.0 DAYBOOK_DATA=/data
VOLUME /data
EXPOSE 4870
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:4870/health').then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["daybook"]
