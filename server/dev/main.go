// Command dev runs the server with local stand-ins and demo data. Only PostgreSQL must be running.
package main

import (
	"context"
	"flag"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"dunlin/server/dev/standin"
	"dunlin/server/internal/app"
)

func main() {
	isLAN := flag.Bool("lan", false, "serve the API to the local network, with random sign-in codes")
	isTemporary := flag.Bool("temporary-database", false, "use a new database and drop it on exit")
	flag.Parse()

	if err := runDevServer(*isLAN, *isTemporary); err != nil {
		fmt.Fprintln(os.Stderr, "Dunlin server:", err)
		os.Exit(1)
	}
}

func runDevServer(isLAN, isTemporary bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// The stand-ins outlive ctx, because the server uses them while it shuts down.
	standInCtx, stopStandIns := context.WithCancel(context.Background())
	defer stopStandIns()

	options, err := loadOptions(isLAN, isTemporary)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", options.listenAddress)
	if err != nil {
		return fmt.Errorf("%w; free the port or set DEV_PORT_OFFSET", err)
	}
	if err := standin.CreateDatabase(ctx, options.databaseURL); err != nil {
		return err
	}
	if isTemporary {
		defer func() { _ = standin.DropDatabase(standInCtx, options.databaseURL) }()
	}

	environment, err := startEnvironment(standInCtx, options)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, environment.config, environment.dependencies)
	if err != nil {
		return err
	}
	defer server.Close()
	team, err := recreateDemoData(ctx, server, environment.mailServer)
	if err != nil {
		return err
	}
	go func() {
		if err := addTeamActivity(ctx, server, team); err != nil && ctx.Err() == nil {
			server.Logger.Warn("add the demo team's activity", "error", err)
		}
	}()
	server.Handler = addDevRoutes(server, environment)
	printDemoLogins(options)
	return server.Run(ctx, listener)
}
