package main

import (
	"cmp"
	"errors"
	"fmt"
	"net"
	"os"
	"strconv"

	"dunlin/server/dev/standin"
	"dunlin/server/internal/app"
)

// DEV_PORT_OFFSET is added to each of these ports.
const (
	apiPort          = 8080
	previewPort      = 8081
	imapPort         = 1993
	imapStartTLSPort = 1143
	smtpPort         = 1465
	smtpStartTLSPort = 1587
)

// options are the addresses and modes of one run.
type options struct {
	isLAN         bool
	isTemporary   bool
	portOffset    int
	databaseURL   string
	listenAddress string
	publicURL     string
	previewOrigin string
	appLinkBase   string
}

func loadOptions(isLAN, isTemporary bool) (options, error) {
	portOffset, err := strconv.Atoi(cmp.Or(os.Getenv("DEV_PORT_OFFSET"), "0"))
	if err != nil {
		return options{}, fmt.Errorf("parse DEV_PORT_OFFSET: %w", err)
	}
	previewOrigin := fmt.Sprintf("http://localhost:%d", previewPort+portOffset)
	loaded := options{
		isLAN:         isLAN,
		isTemporary:   isTemporary,
		portOffset:    portOffset,
		databaseURL:   standin.GetDatabaseURL(),
		listenAddress: fmt.Sprintf("127.0.0.1:%d", apiPort+portOffset),
		publicURL:     fmt.Sprintf("http://localhost:%d", apiPort+portOffset),
		previewOrigin: previewOrigin,
		appLinkBase:   previewOrigin + "/",
	}
	if isLAN {
		lanAddress, err := findLANAddress()
		if err != nil {
			return options{}, err
		}
		loaded.listenAddress = fmt.Sprintf(":%d", apiPort+portOffset)
		loaded.publicURL = "http://" + net.JoinHostPort(lanAddress.String(), strconv.Itoa(apiPort+portOffset))
		loaded.appLinkBase = app.PhoneLinkBase
	}
	if isTemporary {
		loaded.databaseURL, err = standin.NewTemporaryDatabaseURL()
	}
	return loaded, err
}

func findLANAddress() (net.IP, error) {
	addresses, err := net.InterfaceAddrs()
	if err != nil {
		return nil, fmt.Errorf("list network interfaces: %w", err)
	}
	for _, address := range addresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP, nil
		}
	}
	return nil, errors.New("-lan needs a network interface with a private IPv4 address")
}
