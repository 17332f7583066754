package oauthserver

import (
	"cmp"
	_ "embed"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/model"
)

// The accounts that the consent page offers.
const (
	GmailDemoAddress   = "mara@gmail.example"
	OutlookDemoAddress = "mara@outlook.example"
)

// Decision is the value of the consent form's decision field.
type Decision string

// The values of Decision.
const (
	DecisionAllow            Decision = "allow"
	DecisionCancel           Decision = "cancel"
	DecisionAllowWithoutMail Decision = "allowWithoutMail"
	DecisionAllowWithoutSMTP Decision = "allowWithoutSmtp"
	DecisionRequireApproval  Decision = "requireApproval"
)

//go:embed consent.html
var consentHTML string

var consentTemplate = template.Must(template.New("consent").Parse(consentHTML))

type consentPage struct {
	ProviderName string
	DemoAddress  string
	IsOutlook    bool
	TypedAddress string
	Error        string
}

func newConsentPage(request *http.Request) consentPage {
	if getProvider(request) == model.ProviderOutlook {
		return consentPage{ProviderName: "Outlook", DemoAddress: OutlookDemoAddress, IsOutlook: true}
	}
	return consentPage{ProviderName: "Gmail", DemoAddress: GmailDemoAddress}
}

func (server *Server) showConsentPage(writer http.ResponseWriter, request *http.Request) {
	// A failed write means that the browser has gone.
	_ = consentTemplate.Execute(writer, newConsentPage(request))
}

// recordDecision receives the form, whose URL still has the authorization request as its query.
func (server *Server) recordDecision(writer http.ResponseWriter, request *http.Request) {
	query, redirectURL := request.URL.Query(), oauth.GetRedirectURL(server.publicURL)
	if query.Get("redirect_uri") != redirectURL || query.Get("code_challenge_method") != "S256" {
		http.Error(writer, "expected redirect_uri "+redirectURL+" and code_challenge_method S256", http.StatusBadRequest)
		return
	}
	response := url.Values{"state": {query.Get("state")}}
	switch decision := Decision(request.PostFormValue("decision")); decision {
	case DecisionCancel:
		response.Set("error", "access_denied")
	case DecisionRequireApproval:
		response.Set("error", "access_denied")
		response.Set("error_description", "AADSTS90094: An administrator must approve this app.")
	default:
		page := newConsentPage(request)
		page.TypedAddress = request.PostFormValue("address")
		address, err := mail.NormalizeAddress(cmp.Or(page.TypedAddress, page.DemoAddress))
		if err != nil {
			page.Error = "Enter a complete email address."
			_ = consentTemplate.Execute(writer, page)
			return
		}
		server.prepareAccount(address, decision)
		response.Set("code", server.issueSecret(server.codes, newGrant(request, address, decision)))
	}
	http.Redirect(writer, request, redirectURL+"?"+response.Encode(), http.StatusSeeOther)
}

// prepareAccount creates the account when it is missing, so that any typed address works.
func (server *Server) prepareAccount(address string, decision Decision) {
	account, exists := server.mailServer.FindAccount(address)
	if !exists {
		account = server.mailServer.AddAccount(address, "")
	}
	account.EnableSentCopies()
	account.SetSMTPHook(nil)
	if decision == DecisionAllowWithoutSMTP {
		account.FailSMTPStep(mailserver.SMTPStepAuth, mailserver.ErrSMTPDisabled)
	}
}

func newGrant(request *http.Request, address string, decision Decision) grant {
	query := request.URL.Query()
	granted := grant{
		provider:      getProvider(request),
		address:       address,
		scope:         query.Get("scope"),
		codeChallenge: query.Get("code_challenge"),
		isOffline:     query.Get("access_type") == "offline" || strings.Contains(query.Get("scope"), "offline_access"),
	}
	if decision == DecisionAllowWithoutMail {
		granted.scope = "openid email"
	}
	return granted
}

func getProvider(request *http.Request) model.Provider {
	return model.Provider(request.PathValue("provider"))
}
