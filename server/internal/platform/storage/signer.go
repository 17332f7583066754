package storage

import (
	"context"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
)

const acceptEncodingHeader = "Accept-Encoding"

// requestSigner leaves Accept-Encoding out of the signature. Google Cloud Storage and some proxies
// rewrite that header, and the store then answers every request with SignatureDoesNotMatch.
type requestSigner struct{ signer *v4.Signer }

func newRequestSigner() requestSigner {
	// Unlike other services, S3 signs the path without escaping it a second time.
	return requestSigner{v4.NewSigner(func(options *v4.SignerOptions) { options.DisableURIPathEscaping = true })}
}

// SignHTTP implements s3.HTTPSignerV4.
func (wrapper requestSigner) SignHTTP(
	ctx context.Context, credentials aws.Credentials, request *http.Request,
	payloadHash, service, region string, signingTime time.Time, options ...func(*v4.SignerOptions),
) error {
	acceptEncoding := request.Header[acceptEncodingHeader]
	request.Header.Del(acceptEncodingHeader)
	err := wrapper.signer.SignHTTP(ctx, credentials, request, payloadHash, service, region, signingTime, options...)
	request.Header[acceptEncodingHeader] = acceptEncoding
	return err
}
