FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /dunlin ./cmd/server

FROM debian:stable-slim
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /dunlin /usr/local/bin/dunlin
USER nobody
ENV HTTP_ADDR=:8443
EXPOSE 8443
ENTRYPOINT ["dunlin"]
