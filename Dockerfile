# Never built: no Docker engine was at hand. Run `npm pack` first.
FROM node:20-slim
COPY residence-concierge-*.tgz /tmp/concierge.tgz
RUN npm install --global /tmp/concierge.tgz && npm cache clean --force && install -d -o node /data
USER node
WORKDIR /data
VOLUME /data
ENV HOST=0.0.0.0
EXPOSE 4000
ENTRYPOINT ["concierge"]
CMD ["serve"]
