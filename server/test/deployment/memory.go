package deployment

import (
	"fmt"
	"os"
	"strings"

	"github.com/stretchr/testify/require"
)

// ReadPeakMemorySize returns the most resident bytes that the running process has had, on Linux.
// Its rusage would include the test process, from which it was forked.
func (process *Process) ReadPeakMemorySize() int {
	t := process.deployment.t
	t.Helper()
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", process.Command.Process.Pid))
	require.NoError(t, err)
	_, value, _ := strings.Cut(string(status), "VmHWM:")
	var kibibyteCount int
	_, err = fmt.Sscan(value, &kibibyteCount)
	require.NoError(t, err)
	return kibibyteCount * 1024
}
