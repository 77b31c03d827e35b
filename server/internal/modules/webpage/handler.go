// Package webpage serves the Chinese HTML pages that open outside the app. They use no script.
package webpage

import (
	"bytes"
	"embed"
	"errors"
	"html/template"
	"log/slog"
	"net/http"
	"net/url"

	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/deletion"
	"jianlin/server/internal/modules/support"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
)

const (
	maxFormBytes          = 4 << 10
	contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)

var (
	//go:embed templates
	templateFiles embed.FS
	templates     = template.Must(template.ParseFS(templateFiles, "templates/*.tmpl"))
)

var refusalMessages = map[string]string{
	"confirmation_mismatch":   "请完整输入“" + deletion.ConfirmationPhrase + "”",
	"invalid_credentials":     "邮箱或密码不正确",
	"invalid_email":           "邮箱格式不正确",
	"invalid_mobile_number":   "手机号不正确，请带上国家区号",
	"invalid_password":        "密码不正确",
	"invalid_password_length": "密码需要 8 到 72 位",
	"invalid_sms_code":        "验证码不正确或已过期",
	"not_found":               "没有找到对应的柬邻账号",
	"password_locked":         "密码错误次数太多，请 15 分钟后再试",
	"password_mismatch":       "两次输入的密码不一致",
	"rate_limited":            "操作太频繁，请稍后再试",
	"sms_code_locked":         "验证码错误次数太多，请 1 小时后再试",
	"sms_daily_limit":         "今天的验证码次数已用完，请明天再试",
	"sms_region_unsupported":  "暂不支持向这个地区发送短信",
	"sms_resend_too_soon":     "验证码刚刚发送过，请 1 分钟后再试",
	"sms_unavailable":         "短信暂时发不出去，请稍后再试",
}

// pageData is what every template receives.
type pageData struct {
	Title string
	// Message is the body of message.tmpl.
	Message string
	// Error is shown above a form that was refused.
	Error string
	// Form holds the submitted values, so that a refused form keeps them.
	Form            url.Values
	Email           string
	IsSMSAvailable  bool
	SupportChannels []support.Channel
}

type handler struct {
	accounts  *account.Service
	deletions *deletion.Service
	support   *support.Service
	logger    *slog.Logger
}

// NewHandler returns the handler of every path under /pages.
func NewHandler(accounts *account.Service, deletions *deletion.Service, supportService *support.Service, logger *slog.Logger) http.Handler {
	h := handler{accounts: accounts, deletions: deletions, support: supportService, logger: logger}
	routes := http.NewServeMux()
	routes.HandleFunc(account.VerificationPagePath, h.serveVerificationPage)
	routes.HandleFunc(account.PasswordResetPagePath, h.servePasswordResetPage)
	routes.HandleFunc("GET /pages/minor-safety", h.showMinorSafetyPage)
	routes.HandleFunc("GET /pages/delete-account", h.showDeletionPage)
	routes.HandleFunc("POST /pages/delete-account/email", h.deleteAccountByEmail)
	routes.HandleFunc("POST /pages/delete-account/sms-code", h.sendDeletionCode)
	routes.HandleFunc("POST /pages/delete-account/phone", h.deleteAccountByPhone)
	return http.MaxBytesHandler(routes, maxFormBytes)
}

func (h handler) showMinorSafetyPage(writer http.ResponseWriter, request *http.Request) {
	channels, err := h.support.ListChannels(request.Context())
	h.renderPage(writer, "minor_safety.tmpl", pageData{Title: "未成年人安全标准", SupportChannels: channels}, err)
}

func (h handler) renderMessage(writer http.ResponseWriter, status int, title, message string) {
	h.writeTemplate(writer, status, "message.tmpl", pageData{Title: title, Message: message})
}

// renderPage shows a page, with the status and the Chinese message of failure unless it is nil.
func (h handler) renderPage(writer http.ResponseWriter, templateName string, data pageData, failure error) {
	status := http.StatusOK
	if failure != nil {
		status, data.Error = http.StatusInternalServerError, "服务暂时不可用，请稍后再试"
	}
	if refusal, isRefusal := errors.AsType[*apierror.Error](failure); isRefusal && refusalMessages[refusal.Code] != "" {
		status, data.Error = refusal.Status, refusalMessages[refusal.Code]
	}
	if status >= http.StatusInternalServerError {
		h.logger.Error("page request failed", "template", templateName, "error", database.RedactError(failure))
	}
	h.writeTemplate(writer, status, templateName, data)
}

func (h handler) writeTemplate(writer http.ResponseWriter, status int, templateName string, data pageData) {
	var page bytes.Buffer
	if err := templates.ExecuteTemplate(&page, templateName, data); err != nil {
		h.logger.Error("page rendering failed", "template", templateName, "error", err)
		writer.WriteHeader(http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	writer.WriteHeader(status)
	_, _ = page.WriteTo(writer)
}
