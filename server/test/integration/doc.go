// Package integration tests the whole server through its API, on the stand-ins of package harness.
package integration
